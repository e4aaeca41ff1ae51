@font-face {
  font-family: 'Inter-Regular';
  src: url('./Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('./Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('./Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('./Inter-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
