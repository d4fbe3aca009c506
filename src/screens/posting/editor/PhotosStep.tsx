import { useWatch } from 'react-hook-form';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { MAX_PHOTO_COUNT } from '../../../domain/listings/listing';
import { isOnlineJob } from '../../../domain/posting/submission';
import { useAreaOptions } from '../../../hooks/useAreaOptions';
import { useFormatter } from '../../../i18n/useFormatter';
import { PhotosField } from '../../common/PhotosField';
import { PinField } from '../../common/PinField';
import type { ListingForm } from './types';

interface PhotosStepProps {
  form: ListingForm;
  isUnclaimed: boolean;
  onUnfinishedChange(hasUnfinishedUploads: boolean): void;
}

export function PhotosStep({
  form: { control, getValues },
  isUnclaimed,
  onUnfinishedChange,
}: PhotosStepProps) {
  const { t } = useFormatter();
  const areaOptions = useAreaOptions();
  const areaId = useWatch({ control, name: 'area' });
  const isLocationOptional = isUnclaimed || isOnlineJob(getValues());
  return (
    <>
      <PhotosField
        control={control}
        name="photos"
        label={t('posting.fields.photos')}
        hint={t('posting.fields.photosHint', { max: MAX_PHOTO_COUNT })}
        isOptional
        maxCount={MAX_PHOTO_COUNT}
        onUnfinishedChange={onUnfinishedChange}
      />
      <SelectField
        control={control}
        name="area"
        label={t('common.area')}
        icon="location-outline"
        options={areaOptions}
      />
      <TextField
        control={control}
        name="address"
        label={t('listing.address')}
        placeholder={t('posting.fields.addressExample')}
        autoComplete="street-address"
        isOptional={isLocationOptional}
      />
      <PinField
        control={control}
        label={t('posting.fields.pin')}
        areaId={areaId}
        isOptional={isLocationOptional}
      />
    </>
  );
}
