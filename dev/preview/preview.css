@font-face {
  font-family: NotoSansBengali-Regular;
  src: url('../../src/assets/fonts/NotoSansBengali-Regular.ttf');
}
@font-face {
  font-family: NotoSansBengali-SemiBold;
  src: url('../../src/assets/fonts/NotoSansBengali-SemiBold.ttf');
}
@font-face {
  font-family: NotoSansBengali-Bold;
  src: url('../../src/assets/fonts/NotoSansBengali-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
html,
body,
#root {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
  margin: 0;
  overflow: hidden;
}
dialog {
  border: 0;
  border-radius: 16px;
}
dialog input,
dialog button {
  margin: 4px;
  padding: 12px;
  font-size: 16px;
}
