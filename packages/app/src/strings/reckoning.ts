export const reckoning = {};
