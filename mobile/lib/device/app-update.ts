export interface AppUpdate {
  /** What the user has to do to get the new version. */
  advice: string;
  /** Takes the new version unasked, where the platform can. */
  tryNow?: () => void;
}

export const appUpdate: AppUpdate = { advice: 'Install the new version to go on.' };
