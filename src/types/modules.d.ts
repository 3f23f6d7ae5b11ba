/// <reference types="expo/types" />

declare module "iconsax-react-nativejs/dist/esm/*" {
	const icon: import("iconsax-react-nativejs").Icon;
	export default icon;
}
