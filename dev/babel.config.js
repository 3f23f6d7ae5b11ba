module.exports = {
	presets: ["babel-preset-expo"],
	plugins: [["react-native-unistyles/plugin", { root: "../src" }]],
};
