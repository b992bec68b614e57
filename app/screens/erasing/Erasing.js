import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SearchField from '../../components/forms/SearchField';
import QueryState from '../../components/ui/QueryState';
import SettingsGroup from '../../components/ui/SettingsGroup';
import SettingsRow from '../../components/ui/SettingsRow';
import useSettled from '../../components/ui/useSettled';
import { countWords } from '../../components/ui/words';
import { sizes, space } from '../../constants/theme';
import { useOrg } from '../../services/directory.service';
import FoundTasks from './FoundTasks';
import PeriodSheet from './PeriodSheet';
import { ABOUT_BACKUPS } from './WhatGoes';

const BEFORE_SEARCHING = {
  icon: 'trash-outline',
  title: 'Erase a customer',
  hint: `Search for their finished tasks, and see what would go. ${ABOUT_BACKUPS}`,
};
const NOTHING_FOUND = {
  icon: 'search',
  title: 'No finished task matches',
  hint: 'Try their phone number, or part of the address.',
};

export default function Erasing() {
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  const [editing, setEditing] = useState(false);
  return (
    <QueryState query={useOrg()}>
      {({ customerRetentionDays: days }) => (
        <>
          <FoundTasks search={{ q }} before={BEFORE_SEARCHING} empty={NOTHING_FOUND}>
            <View style={styles.controls}>
              <SettingsGroup>
                <SettingsRow
                  icon="timer-outline"
                  label="Automatic erasing"
                  hint={
                    days
                      ? `${countWords(days, 'day')} after a task has ended`
                      : 'Off. Customers are kept for good.'
                  }
                  onPress={() => setEditing(true)}
                />
              </SettingsGroup>
              <SearchField
                label="Search for a customer"
                placeholder="Name, phone, address or reference"
                value={typed}
                onChange={setTyped}
              />
            </View>
          </FoundTasks>
          {editing && <PeriodSheet days={days} onClose={() => setEditing(false)} />}
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ controls: { maxWidth: sizes.content, gap: space.md } });
