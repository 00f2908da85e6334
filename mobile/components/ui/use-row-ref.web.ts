import { useImperativeHandle, useRef, type Ref } from 'react';

type Size = Pick<HTMLElement, 'clientWidth' | 'clientHeight'>;

/**
 * Under another screen a row measures nothing, and FlashList would mount every item in trying to fill the screen with
 * such rows. So it is told the height that the row last had.
 */
export function useRowRef(ref: Ref<Size> | undefined): Ref<HTMLElement> {
  const row = useRef<HTMLElement>(null);
  useImperativeHandle(ref, () => sizeOf(row.current), []);
  return row;
}

function sizeOf(row: HTMLElement | null): Size {
  let height = 0;
  return {
    get clientWidth() {
      return row?.clientWidth ?? 0;
    },
    get clientHeight() {
      if (row?.clientWidth) height = row.clientHeight;
      return height;
    },
  };
}
