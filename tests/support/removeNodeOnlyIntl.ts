// Hermes lacks these constructors. Without them, code that needs one fails in Jest too.
for (const name of ['ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat']) {
  Reflect.deleteProperty(Intl, name);
}
