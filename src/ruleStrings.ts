export const ruleStrings = {} as const;
