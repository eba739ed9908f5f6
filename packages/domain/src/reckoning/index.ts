export * from './againstMarket';
export * from './calibration';
export * from './evidence';
export * from './figures';
export * from './months';
export * from './reckon';
export * from './scores';
export * from './secondThoughts';
