export const detailStrings = {} as const;
