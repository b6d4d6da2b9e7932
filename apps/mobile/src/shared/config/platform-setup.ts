// Hermes has no Intl.PluralRules, which i18next needs. Fonts are built in by app.json.
import 'intl-pluralrules'
