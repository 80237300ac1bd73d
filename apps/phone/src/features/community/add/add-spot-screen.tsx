import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDiscardGuard } from '../../../ui/discard';
import { SaveFooter } from '../../../ui/save-footer';
import { Bleed, Screen } from '../../../ui/screen';
import { TextField } from '../../../ui/text-field';
import { usePatchSession } from '../../sessions/mutations';
import { t } from '../strings.ts';
import { useWhereabouts } from '../use-whereabouts.ts';
import { parseCoordinates, writeCoordinates } from './coordinates.ts';
import { closeOn, PinMap } from './pin-map';
import { TwinSheet } from './twin-sheet';
import { useSpotForm } from './use-spot-form.ts';

/** `pin` is where the pin starts, as `writeCoordinates` gives it. `session` is the id of one that takes the spot. */
export function AddSpotScreen({ route }: StaticScreenProps<{ pin?: string; session?: string } | undefined>) {
  const navigation = useNavigation();
  const { pin = '', session = '' } = route.params ?? {};
  const start = parseCoordinates(pin);
  const [focus, setFocus] = useState(start && closeOn(start));
  const { position: whereabouts } = useWhereabouts();
  const nearRider = useMemo(() => whereabouts && closeOn(whereabouts), [whereabouts]);
  const [savedId, setSavedId] = useState<string>();
  const patch = usePatchSession(session);

  const { form, question } = useSpotForm(start, async (spot) => {
    if (session) await patch.mutateAsync({ spotId: spot.id });
    setSavedId(spot.id);
  });

  // Leaves only after the render that has lifted the guard.
  useDiscardGuard(form.values.name.trim() !== '' && !savedId);
  useEffect(() => {
    if (!savedId) return;
    if (session) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Community', { show: savedId }));
  }, [savedId, session, navigation]);

  const coordinates = form.field('coordinates');
  function typeCoordinates(text: string) {
    coordinates.onChangeText(text);
    const typed = parseCoordinates(text);
    if (typed) setFocus(closeOn(typed));
  }

  return (
    <Screen flush footer={<SaveFooter form={form} offlineText={t('offline')} />}>
      <Bleed>
        <PinMap
          pin={parseCoordinates(coordinates.value)}
          focus={focus ?? nearRider}
          onPin={(position) => coordinates.onChangeText(writeCoordinates(position))}
          onFocus={setFocus}
        />
      </Bleed>
      <TextField {...form.field('name')} label={t('name')} hint={t('nameHint')} autoCapitalize="words" />
      <TextField
        {...coordinates}
        onChangeText={typeCoordinates}
        label={t('coordinates')}
        hint={t('coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      {question && <TwinSheet {...question} />}
    </Screen>
  );
}
