@import './colors.css';

@theme {
  --font-sans: 'Outfit';
  --radius-control: 10px;
  --radius-card: 21px;
  --radius-sheet: 28px;
}

@utility shadow-soft {
  box-shadow: 0 0 12px 0 rgba(27, 25, 39, 0.08);
}

@utility shadow-raised {
  box-shadow: 0 0 20px 0 rgba(27, 25, 39, 0.16);
}
