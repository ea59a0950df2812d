@font-face {
  font-family: 'Source Serif 4';
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf');
}

@media print {
  .screen-only {
    display: none !important;
  }

  main {
    padding: 0 !important;
  }
}
