import { useState } from 'react';
import { Field } from '../../../components/form/Field';
import { PickerButton } from '../../../components/form/PickerButton';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { TileGrid } from '../../../components/TileGrid';
import { sizes } from '../../../config/theme';
import {
  CATEGORY_ICONS,
  type Category,
  type CategoryIcon,
} from '../../../domain/categories/category';
import { getCategoryAppearance } from '../../../hooks/useDirectory';
import { useFormatter } from '../../../i18n/useFormatter';

interface IconPickerProps extends Pick<Category, 'icon' | 'tone'> {
  onChange(icon: CategoryIcon): void;
}

/** Previews the category's tile, and opens a grid of every icon. */
export function IconPicker({ icon, tone, onChange }: IconPickerProps) {
  const { t } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('moderation.categories.icon');

  function selectIcon(selectedIcon: CategoryIcon) {
    setIsOpen(false);
    onChange(selectedIcon);
  }

  return (
    <Field label={label}>
      <Row>
        <IconTile
          {...getCategoryAppearance({ icon, tone })}
          size={sizes.control}
        />
        <Column fill>
          <PickerButton
            label={label}
            valueText={t(`moderation.categories.icons.${icon}`)}
            onPress={() => setIsOpen(true)}
          />
        </Column>
      </Row>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <TileGrid
            tiles={CATEGORY_ICONS.map(option => ({
              ...getCategoryAppearance({ icon: option, tone }),
              key: option,
              label: t(`moderation.categories.icons.${option}`),
              onPress: () => selectIcon(option),
            }))}
          />
        </Sheet>
      )}
    </Field>
  );
}
