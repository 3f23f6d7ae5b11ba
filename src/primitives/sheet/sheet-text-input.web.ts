// BottomSheetTextInput throws on blur in a browser, which moves the page above its keyboard itself.
export { TextInput as SheetTextInput } from "react-native";
