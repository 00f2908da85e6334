import { create } from 'zustand';

import { POINTS_PER_REM } from '@/constants/theme';

/** Browsers announce no change of text size, so an element one rem wide is watched for it. */
export const useFontScale = create<number>((setScale) => {
  const ruler = document.body.appendChild(document.createElement('div'));
  ruler.style.width = '1rem';
  const measure = (): number => parseFloat(getComputedStyle(ruler).fontSize) / POINTS_PER_REM;
  new ResizeObserver(() => setScale(measure(), true)).observe(ruler);
  return measure();
});
