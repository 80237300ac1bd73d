import type { StaticScreenProps } from '@react-navigation/native';
import { usePatchSession } from '../../sessions/mutations';
import { OwnFoil } from '../own-foil';
import { useFoils } from '../queries.ts';
import { FoilForm } from './foil-form';
import { type FoilTexts, textsOf } from './foil-texts.ts';

/** `session` is the id of one that takes the new foil. */
export function AddFoilScreen({ route }: StaticScreenProps<(FoilTexts & { session?: string }) | undefined>) {
  const { session = '', ...texts } = route.params ?? {};
  const patch = usePatchSession(session);
  // Most riders put every wing on the same mast.
  const mastCm = useFoils().data?.[0]?.mastCm.toString();
  return (
    <FoilForm
      start={{ mastCm, ...texts }}
      afterSave={session ? ({ id }) => patch.mutateAsync({ foilId: id }) : undefined}
    />
  );
}

export function EditFoilScreen({ route }: StaticScreenProps<{ id: string }>) {
  return <OwnFoil id={route.params.id}>{(foil) => <FoilForm foil={foil} start={textsOf(foil)} />}</OwnFoil>;
}
