@font-face {
  font-family: Figtree-Medium;
  font-weight: 100 900;
  src: url('/bundled/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  font-weight: 100 900;
  src: url('/bundled/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  font-weight: 100 900;
  src: url('/bundled/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: Figtree-ExtraBold;
  font-weight: 100 900;
  src: url('/bundled/fonts/Figtree-ExtraBold.ttf');
}
