@import 'tailwindcss';
@import 'uniwind';
@import '@dueday/tokens/theme.css';
