import "intl-pluralrules";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "../../translations/en";
import { numberInterpolation } from "./interpolation";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

i18next
	.use(initReactI18next)
	.use(numberInterpolation)
	.init({
		lng: "en",
		resources: { en: { translation: en } },
		// React Native renders strings as text, so titles need no escaping.
		interpolation: { escapeValue: false, alwaysFormat: true },
		initAsync: false,
	});

export const t = i18next.t;
