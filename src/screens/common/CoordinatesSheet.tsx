import { z } from 'zod';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import type { Coordinates } from '../../domain/geo/coordinates';
import { coordinatesTextSchema } from '../../domain/posting/coordinatesText';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFormatter } from '../../i18n/useFormatter';

const formSchema = z.object({ coordinates: coordinatesTextSchema });

interface CoordinatesSheetProps {
  onSubmit(coordinates: Coordinates): void;
  onClose(): void;
}

/** Sets a pin from typed or pasted text, which needs neither a map nor location. */
export function CoordinatesSheet({ onSubmit, onClose }: CoordinatesSheetProps) {
  const { t } = useFormatter();
  const form = useSchemaForm(formSchema, { coordinates: '' });
  const submitForm = form.handleSubmit(({ coordinates }) => {
    onClose();
    onSubmit(coordinates);
  });
  return (
    <Sheet title={t('posting.pin.enterCoordinates')} onClose={onClose}>
      <TextField
        control={form.control}
        name="coordinates"
        label={t('posting.pin.coordinates')}
        hint={t('posting.pin.coordinatesHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('posting.pin.set')} onPress={submitForm} />
    </Sheet>
  );
}
