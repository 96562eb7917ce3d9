import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowGroup } from '../../components/common/RowGroup';
import { EntryHeading } from '../../components/entryDetail/EntryHeading';
import { EntryPressureRow } from '../../components/entryDetail/EntryPressureRow';
import { EntryForm } from '../../components/logging/EntryForm';
import { SPACE } from '../../constants/layout';
import { getEntryTimeContext } from '../../domain/timeContext';
import { useEntryEditor } from '../../hooks/useEntryEditor';
import { useTimeContext } from '../../hooks/useTimeContext';
import type { RootScreenProps } from '../../navigation/routes';
import { getCurrentTimestamp } from '../../services/clock';

export function EditEntryScreen({ route }: RootScreenProps<'EditEntry'>): ReactElement {
  const { entry } = route.params;
  const insets = useSafeAreaInsets();
  const timeContext = getEntryTimeContext(entry, useTimeContext());
  const { values, errorCode, dispatchAction, submitForm } = useEntryEditor(entry);

  const createdAt = values.createdAt ?? getCurrentTimestamp();
  const utcOffsetMinutes = timeContext.getUtcOffsetMinutes(createdAt);

  const header = (
    <>
      <EntryHeading entry={{ ...entry, mood: values.mood, createdAt, utcOffsetMinutes }} />
      <RowGroup>
        <EntryPressureRow
          entry={entry}
          description={
            values.createdAt === entry.createdAt
              ? 'Stays the same unless you change the time'
              : 'Will be replaced by the reading at the new time, if any'
          }
        />
      </RowGroup>
    </>
  );
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <EntryForm
        header={header}
        values={values}
        initialCreatedAt={entry.createdAt}
        errorCode={errorCode}
        timeContext={timeContext}
        onAction={dispatchAction}
        onSubmit={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingTop: SPACE.sm },
});
