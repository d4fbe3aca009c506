import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Field, type FieldProps } from '../../components/form/Field';
import { IconText } from '../../components/IconText';
import { Column, Row } from '../../components/Layout';
import { IconPin, PIN_SIZE } from '../../components/MapPins';
import { Notice } from '../../components/Notice';
import { colors, radii } from '../../config/theme';
import {
  getArea,
  HEADQUARTERS_AREA_ID,
  type AreaId,
} from '../../domain/geo/areas';
import {
  hasCoordinates,
  type Coordinates,
  type OptionalCoordinates,
} from '../../domain/geo/coordinates';
import { fitRegion } from '../../domain/geo/regions';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';
import { CoordinatesSheet } from './CoordinatesSheet';

const PIN_REGION_DEGREES = 0.005;
const AREA_REGION_DEGREES = 0.03;

interface PinFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  /** The map shows this area until a pin is set. */
  areaId?: AreaId | null;
}

/** Asks for permission and the position. Its `data` is the cause of a failure, or null. */
function usePositionRequest(onLocated: (position: Coordinates) => void) {
  const { location } = usePlatformAdapters();
  return useMutation({
    async mutationFn() {
      const permission = await location.requestPermission();
      if (permission !== 'granted') {
        return 'denied';
      }
      const position = await location.getCurrentPosition();
      if (!position) {
        return 'unavailable';
      }
      onLocated(position);
      return null;
    },
  });
}

function PinStatus({
  pin,
  hasMap,
}: {
  pin: Coordinates | null;
  hasMap: boolean;
}) {
  const { t, formatDigits } = useFormatter();
  if (!pin) {
    return (
      <IconText
        icon="location-outline"
        text={t(hasMap ? 'posting.pin.tapMap' : 'posting.pin.noMap')}
      />
    );
  }
  const coordinates = formatDigits(
    `${pin.lat.toFixed(4)}, ${pin.lng.toFixed(4)}`,
  );
  return (
    <IconText
      icon="checkmark-circle"
      color="success"
      text={t('posting.pin.isSet', { coordinates })}
    />
  );
}

/** Sets the form's `lat` and `lng`, which are both numbers or both null. */
export function PinField<Values extends FieldValues, Output>({
  control,
  areaId,
  ...fieldProps
}: PinFieldProps<Values, Output>) {
  const { t } = useFormatter();
  const { MapView, location } = usePlatformAdapters();
  const lat = useController({ control, name: 'lat' as FieldPath<Values> });
  const lng = useController({ control, name: 'lng' as FieldPath<Values> });
  const value: OptionalCoordinates = {
    lat: lat.field.value ?? null,
    lng: lng.field.value ?? null,
  };
  const pin = hasCoordinates(value) ? value : null;
  const [mapCenter, setMapCenter] = useState<Coordinates | null>(pin);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const positionRequest = usePositionRequest(setPinAndCenter);
  const region = useMemo(
    () =>
      mapCenter
        ? fitRegion([mapCenter], PIN_REGION_DEGREES)
        : fitRegion(
            [getArea(areaId ?? HEADQUARTERS_AREA_ID)],
            AREA_REGION_DEGREES,
          ),
    [mapCenter, areaId],
  );

  function setPin(coordinates: Coordinates | null) {
    // `lat` carries the error, so it is validated last.
    lng.field.onChange(coordinates?.lng ?? null);
    lat.field.onChange(coordinates?.lat ?? null);
  }

  function setPinAndCenter(coordinates: Coordinates) {
    setPin(coordinates);
    setMapCenter(coordinates);
  }

  const error = (lat.fieldState.error ?? lng.fieldState.error)?.message;
  const marker = pin && {
    ...pin,
    key: 'pin',
    size: PIN_SIZE,
    accessibilityLabel: fieldProps.label,
    view: <IconPin icon="location" tone="amber" isSelected />,
  };

  return (
    <Column gap="sm">
      <Field {...fieldProps} error={error}>
        {MapView && (
          <MapView
            isInteractive
            region={region}
            markers={marker ? [marker] : []}
            onPress={setPin}
            style={[styles.map, !!error && styles.invalidMap]}
          />
        )}
        {!error && <PinStatus pin={pin} hasMap={!!MapView} />}
      </Field>
      {positionRequest.data && (
        <Notice
          message={t(`posting.pin.${positionRequest.data}`)}
          action={
            positionRequest.data === 'denied'
              ? {
                  label: t('common.openSettings'),
                  onPress: () => location.openSettings(),
                }
              : undefined
          }
        />
      )}
      <Button
        label={t('common.location.useDevice')}
        icon="locate"
        variant="secondary"
        isCompact
        isLoading={positionRequest.isPending}
        onPress={positionRequest.mutate}
      />
      <Row wrap justify="space-between">
        <Button
          label={t('posting.pin.enterCoordinates')}
          variant="link"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
        {fieldProps.isOptional && pin && (
          <Button
            label={t('posting.pin.remove')}
            variant="dangerLink"
            isCompact
            onPress={() => setPin(null)}
          />
        )}
      </Row>
      {isSheetOpen && (
        <CoordinatesSheet
          onSubmit={setPinAndCenter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: radii.card, overflow: 'hidden' },
  invalidMap: { borderWidth: 2, borderColor: colors.danger },
});
