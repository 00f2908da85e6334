/** A browser's vibration is too coarse for taps. */
export function haptic(): void {}
