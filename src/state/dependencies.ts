import { atom, type createStore } from "jotai";
import type { AppDependencies } from "~/platform/dependencies";

export type Store = ReturnType<typeof createStore>;

const providedDependenciesAtom = atom<AppDependencies | null>(null);

export const dependenciesAtom = atom(
	(get) => {
		const dependencies = get(providedDependenciesAtom);
		if (!dependencies) throw new Error("dependenciesAtom was read before createRuntime set it");
		return dependencies;
	},
	(_get, set, dependencies: AppDependencies) => set(providedDependenciesAtom, dependencies),
);
