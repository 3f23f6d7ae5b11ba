import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { ServiceIcon } from "~/components/instances/service-icon";
import type { ServiceType } from "~/models/instances/instance";
import { Icon } from "~/primitives/icon";
import { ChevronDownIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { TypeSheet } from "./type-sheet";

type TypePickerProps = { type: ServiceType; onChange(type: ServiceType): void };

export function TypePicker({ type, onChange }: TypePickerProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	return (
		<RowGroup>
			<Row
				title={SERVICES[type].label}
				subtitle={t(`common.serviceRole.${type}`)}
				aria-label={t("instances.form.typeLabel", { service: SERVICES[type].label })}
				leading={<ServiceIcon type={type} size={36} />}
				trailing={<Icon glyph={ChevronDownIcon} size={18} />}
				onPress={() => openSheet(<TypeSheet selectedType={type} onSelect={onChange} />)}
			/>
		</RowGroup>
	);
}
