import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Surface } from '@/components/base/Surface';
import { CapitalFields } from '@/components/capital/CapitalFields';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { NOTHING_CHANGED, showSuccess } from '@/contexts/Toast';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { capitalReaders, capitalTexts } from '@/hooks/capital/capitalReaders';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import { readReplacedOn, saveEarlierCapital, type Change } from '@/services/register';
import type { EarlierCapital } from '@/services/rules';

export function EarlierCapitalScreen({ navigation, route }: ScreenProps<'EarlierCapital'>): ReactElement {
  const edited = route.params?.replacedOn;
  const state = useRegisterState();
  const { marks } = useFigures();
  const { run } = useCommands();
  const profile = state.capital!;
  const saved = profile.earlier?.find(({ replacedOn }) => replacedOn === edited);
  const form = useRecordForm<EarlierCapital>(
    { ...capitalTexts(saved ?? { ...profile, authorizedCapital: '' }, marks), replacedOn: edited ?? '' },
    {
      ...capitalReaders(state, marks, saved ?? profile),
      replacedOn: (text) => readReplacedOn(text, profile, today(), edited),
    },
    { takesReason: !!edited },
  );

  const leaveWith = (words: string) => (change: Change) => {
    showSuccess(change.state.capital === profile ? NOTHING_CHANGED : words);
    form.leave(navigation.goBack);
  };
  const save = (): void =>
    form.submit((capital) => saveEarlierCapital(capital, edited), {
      onDone: leaveWith('Saved: the earlier capital'),
    });
  const remove = (): Promise<void> =>
    run(() => saveEarlierCapital(undefined, edited), {
      ask: askTo('Remove', 'this earlier capital', {
        text: `The capital that followed it will also count for its days, before ${edited}.`,
      }),
      onDone: leaveWith('Removed: the earlier capital'),
    });

  return (
    <FormPage title="Earlier Capital" onBack={navigation.goBack} onSave={save} {...form.status}>
      <Surface>
        <DateField
          label="Replaced on"
          hint="The first day of the capital that followed it"
          field={form.field('replacedOn')}
        />
        <CapitalFields form={form} />
      </Surface>
      {edited && <Button look="danger" label="Remove this capital" onPress={remove} />}
    </FormPage>
  );
}
