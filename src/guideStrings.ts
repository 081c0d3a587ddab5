export const guideStrings = {} as const;
