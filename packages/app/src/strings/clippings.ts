export const clippings = {};
