html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #08090c;
  color-scheme: dark;
}
#root {
  display: flex;
}

/* Matches a phone: Hangul wraps at spaces, fields have no focus ring, scroll bars take no width. */
* {
  word-break: keep-all;
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../src/assets/fonts/JetBrainsMono-Bold.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url('../src/assets/fonts/JetBrainsMono-Medium.ttf');
}
@font-face {
  font-family: 'Manrope-Bold';
  src: url('../src/assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: 'Manrope-ExtraBold';
  src: url('../src/assets/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: 'Manrope-Medium';
  src: url('../src/assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: 'Pretendard-Bold';
  src: url('../src/assets/fonts/Pretendard-Bold.otf');
}
@font-face {
  font-family: 'Pretendard-ExtraBold';
  src: url('../src/assets/fonts/Pretendard-ExtraBold.otf');
}
@font-face {
  font-family: 'Pretendard-Medium';
  src: url('../src/assets/fonts/Pretendard-Medium.otf');
}
