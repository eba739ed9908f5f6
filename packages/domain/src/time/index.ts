export * from './calendarDate';
export * from './instant';
