/* Written from palettes.ts by its test. */
@layer theme {
  :root {
    @variant light {
      --color-page: #fbfbfb;
      --color-card: #ffffff;
      --color-subtle: #f3f1f8;
      --color-ink: #1b1927;
      --color-muted: #6e6b7c;
      --color-primary: #5b5ee8;
      --color-on-primary: #ffffff;
      --color-tint: #e9e4fb;
      --color-on-tint: #4547c9;
      --color-border: #e4dded;
      --color-danger: #dc2626;
      --color-danger-tint: #fff5f5;
      --color-warning: #c2410c;
      --color-warning-tint: #fff3ea;
      --color-success: #15803d;
      --color-success-tint: #ecfaf0;
      --color-scrim: #16151c80;
      --color-white: #ffffff;
      --color-category-media: #db2777;
      --color-category-software: #8b5cf6;
      --color-category-housing: #ea580c;
      --color-category-utilities: #b58900;
      --color-category-insurance: #0d9488;
      --color-category-telecom: #1d7fe0;
      --color-category-fitness: #4d9a1f;
      --color-category-other: #7c7a8c;
    }
    @variant dark {
      --color-page: #16151c;
      --color-card: #211f2b;
      --color-subtle: #2f2d3b;
      --color-ink: #f4f2fa;
      --color-muted: #a5a3b2;
      --color-primary: #818cf8;
      --color-on-primary: #16151c;
      --color-tint: #2c2a3e;
      --color-on-tint: #a5b0fc;
      --color-border: #57526b;
      --color-danger: #f87171;
      --color-danger-tint: #38222b;
      --color-warning: #f97316;
      --color-warning-tint: #362622;
      --color-success: #22c55e;
      --color-success-tint: #1c3029;
      --color-scrim: #000000a6;
      --color-white: #ffffff;
      --color-category-media: #db2777;
      --color-category-software: #8b5cf6;
      --color-category-housing: #ea580c;
      --color-category-utilities: #b58900;
      --color-category-insurance: #0d9488;
      --color-category-telecom: #1d7fe0;
      --color-category-fitness: #4d9a1f;
      --color-category-other: #7c7a8c;
    }
  }
}
