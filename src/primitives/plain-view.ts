/**
 * React Native's own View, for inline styles that change often. Unistyles replaces an imported View,
 * but not a re-exported one, and on the web its View rewrites the whole stylesheet for each new style.
 */
export { View as PlainView } from "react-native";
