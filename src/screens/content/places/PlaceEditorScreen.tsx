import { useState } from 'react';
import { BilingualField } from '../../../components/form/BilingualField';
import { SelectField } from '../../../components/form/SelectField';
import { MAX_PHOTO_COUNT } from '../../../domain/listings/listing';
import { placeSchema } from '../../../domain/places/place';
import { useAreaOptions } from '../../../hooks/useAreaOptions';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormatter } from '../../../i18n/useFormatter';
import { PhotosField } from '../../common/PhotosField';
import { PinField } from '../../common/PinField';
import { createEditorScreen } from '../../editors/createEditorScreen';
import { RecordForm } from '../../editors/RecordForm';
import type { EditTarget } from '../../editors/RecordLoader';

function PlaceForm({ target }: { target: EditTarget<'places'> }) {
  const { t } = useFormatter();
  const [hasUnfinishedUploads, setHasUnfinishedUploads] = useState(false);
  const form = useSchemaForm(
    placeSchema.refine(() => !hasUnfinishedUploads, {
      path: ['photos'],
      params: { messageKey: 'posting.photos.unfinished' },
    }),
    target.record ?? {
      id: target.id,
      name: '',
      nameEn: '',
      area: undefined,
      history: '',
      historyEn: '',
      hours: '',
      hoursEn: '',
      photos: [],
      lat: null,
      lng: null,
    },
  );
  const { control } = form;
  return (
    <RecordForm target={target} form={form}>
      <BilingualField
        control={control}
        name="name"
        englishName="nameEn"
        label={t('content.name')}
      />
      <SelectField
        control={control}
        name="area"
        label={t('common.area')}
        options={useAreaOptions()}
      />
      <BilingualField
        control={control}
        name="history"
        englishName="historyEn"
        label={t('content.places.history')}
        isOptional
        multiline
      />
      <BilingualField
        control={control}
        name="hours"
        englishName="hoursEn"
        label={t('content.places.hours')}
        isOptional
      />
      <PhotosField
        control={control}
        name="photos"
        label={t('content.places.photos')}
        isOptional
        maxCount={MAX_PHOTO_COUNT}
        onUnfinishedChange={setHasUnfinishedUploads}
      />
      <PinField
        control={control}
        label={t('content.pin')}
        isOptional
        areaId={form.watch('area')}
      />
    </RecordForm>
  );
}

export const PlaceEditorScreen = createEditorScreen('places', PlaceForm, t => ({
  add: t('content.places.add'),
  edit: t('content.places.edit'),
}));
