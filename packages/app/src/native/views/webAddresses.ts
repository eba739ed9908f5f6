export const isWebAddress = (url: string) => /^https?:\/\//i.test(url);

/** A release build blocks http, and most pages cited with it are also served over https. */
export const upgradeToHttps = (url: string) => url.replace(/^http:/i, 'https:');
