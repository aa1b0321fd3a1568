// The code rules of docs/architecture.md, other than imports.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const BROWSER_MESSAGE = 'Code that only the preview needs belongs in dev/.';
const LITERAL_TEXT_MESSAGE = 'Text that users see must come from a translation key.';
const TOKEN_MESSAGE = 'Use a design token.';
const PURITY_MESSAGE = 'A pure layer receives the time and random values as parameters.';

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage'];
const TEXT_PROPS =
  '/^(label|title|subtitle|message|description|detail|placeholder|error|aria-label|accessibilityLabel|accessibilityHint|confirmLabel|cancelLabel)$/';
const TOKEN_STYLES =
  '/^(gap|rowGap|columnGap|(padding|margin).*|border.*(Width|Radius)|fontSize)$/';
const STYLE_CONTAINER =
  ":matches(CallExpression[callee.object.name='StyleSheet'], JSXAttribute[name.name=/[sS]tyle$/])";

export const RESTRICTED_GLOBALS = [
  ...['crypto', 'structuredClone', 'TextDecoder'].map((name) => ({
    name,
    message: HERMES_MESSAGE,
  })),
  ...BROWSER_GLOBALS.map((name) => ({ name, message: BROWSER_MESSAGE })),
  { name: '__DEV__', message: 'A dev entry point passes the fakes; the app does not select them.' },
];

export const RESTRICTED_PROPERTIES = [
  ...['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
  ),
  ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({
    property,
    message: HERMES_MESSAGE,
  })),
];

export const APP_SYNTAX = [
  { selector: "Property[key.name='notation'][value.value='compact']", message: HERMES_MESSAGE },
  { selector: "BinaryExpression[right.value='web']", message: BROWSER_MESSAGE },
  {
    selector: "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: BROWSER_MESSAGE,
  },
  {
    selector: 'JSXAttribute[name.name=/^(dir|documentTitle|touchAction)$/]',
    message: BROWSER_MESSAGE,
  },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: LITERAL_TEXT_MESSAGE },
  {
    selector: 'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
    message: LITERAL_TEXT_MESSAGE,
  },
  { selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal`, message: LITERAL_TEXT_MESSAGE },
  {
    selector: `JSXAttribute[name.name=${TEXT_PROPS}] > JSXExpressionContainer > Literal[value=/[A-Za-z]/][raw=/^['"]/]`,
    message: LITERAL_TEXT_MESSAGE,
  },
];

export const PURE_SYNTAX = [
  { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: PURITY_MESSAGE },
  {
    selector: "MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
    message: PURITY_MESSAGE,
  },
  {
    selector: "MemberExpression[object.name='Math'][property.name='random']",
    message: PURITY_MESSAGE,
  },
  {
    selector: 'CallExpression[callee.name=/^(fetch|setTimeout|setInterval)$/]',
    message: 'A pure layer has no I/O and no timers.',
  },
];

export const UI_SYNTAX = [
  {
    selector: 'Identifier[name=/Repository$|^(sqlDatabase|useQueryClient|queryClient)$/]',
    message: 'Read through src/store/queries, and write through a store action.',
  },
  {
    selector: `${STYLE_CONTAINER} Property[key.name=${TOKEN_STYLES}] > :matches(Literal[value>0], UnaryExpression[argument.value>0])`,
    message: TOKEN_MESSAGE,
  },
  { selector: 'JSXAttribute Literal[value=/^#[0-9A-F]{6}/i]', message: TOKEN_MESSAGE },
  {
    selector: `${STYLE_CONTAINER} Property[key.name=/[cC]olor$/] > Literal[value!='transparent']`,
    message: TOKEN_MESSAGE,
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(Icon|Flag)$/] > JSXAttribute[name.name=/^(size|width)$/] > JSXExpressionContainer > Literal',
    message: TOKEN_MESSAGE,
  },
];
