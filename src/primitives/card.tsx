import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "./pressable";

type CardProps = ViewProps & { onPress?: () => void };

export function Card({ style, onPress, ...props }: CardProps) {
	if (onPress) return <Pressable {...props} onPress={onPress} style={[styles.card, style]} />;
	return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create((theme) => ({
	card: { padding: 14, borderRadius: theme.radius.card, backgroundColor: theme.colors.surface },
}));
