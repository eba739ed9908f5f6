export const tape = {};
