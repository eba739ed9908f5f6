// What Hermes lacks although TypeScript's libraries declare it. packages/app/tsconfig.json excludes the rest.
const selectOption = (constructor, names) =>
  `:matches(NewExpression, CallExpression)[callee.property.name=/^(${constructor}|toLocale\\w*String)$/] Property[key.name=/^(${names})$/]`;

export const hermesRules = {
  'no-restricted-globals': ['error', 'Atomics', 'SharedArrayBuffer', 'DisposableStack', 'AsyncDisposableStack'],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
      message: 'Hermes implements only Intl.Collator, Intl.NumberFormat and Intl.DateTimeFormat.',
    },
    {
      selector: 'MemberExpression[property.name=/^format(ToParts|Range|RangeToParts)$/]',
      message: 'Hermes implements only the format method on both platforms.',
    },
    {
      selector: selectOption('NumberFormat', 'notation|compactDisplay|signDisplay|unit'),
      message: 'Hermes does not implement this Intl.NumberFormat option on both platforms.',
    },
    {
      selector: selectOption('DateTimeFormat', 'numberingSystem|formatMatcher|dayPeriod|fractionalSecondDigits'),
      message: 'Hermes does not implement this Intl.DateTimeFormat option on both platforms.',
    },
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
    { selector: 'VariableDeclaration[kind=/using/]', message: 'Hermes does not implement using declarations.' },
  ],
};
