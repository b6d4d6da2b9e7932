import { palettes, type Palette } from '@dueday/tokens'

function variables(palette: Palette): string {
  return Object.entries(palette)
    .map(([token, color]) => `--${token}:${color}`)
    .join(';')
}

export const PAGE_STYLE = `
:root{color-scheme:light dark;${variables(palettes.light)}}
@media (prefers-color-scheme:dark){:root{${variables(palettes.dark)}}}
*{box-sizing:border-box;margin:0}
body{background:var(--page);color:var(--ink);font:1rem/1.4 Outfit,system-ui,sans-serif;overflow-wrap:anywhere}
main,.card{display:grid;grid-template-columns:minmax(0,1fr)}
main{gap:16px;max-width:440px;margin:auto;padding:16px 16px 32px}
h1{font-size:1.25rem}
.figure{font-size:min(2rem,12vw);font-weight:700;line-height:1.2}
.muted{color:var(--muted)}
.notice{padding:12px 14px;border-radius:10px;background:var(--warning-tint);font-size:.875rem}
.notice strong{color:var(--warning)}
.notice span{display:inline-block}
.card{gap:14px;padding:16px;border-radius:21px;background:var(--card);box-shadow:0 0 16px #0000000f}
.pair{display:grid;grid-template-columns:repeat(auto-fit,minmax(min(6.5em,100%),1fr));gap:12px}
label{display:block;margin-bottom:6px;font-size:.875rem;font-weight:600}
input,button{width:100%;min-height:48px;padding:0 12px;border-radius:10px;font:inherit}
input{border:1px solid var(--border);background:var(--card);color:inherit}
input::placeholder{color:var(--muted)}
input[aria-invalid]{border-color:var(--danger)}
.problem{margin-top:6px;color:var(--danger);font-size:.875rem}
button{border:0;background:var(--primary);color:var(--on-primary);font-weight:600;cursor:pointer}
button:active{opacity:.7}
:focus-visible{outline:2px solid var(--primary);outline-offset:1px}
`
