import { getBalance, listBalances, listCreditEntries } from '@bellwether/contract/education/routes';
import type { CreditEntry } from '@bellwether/contract/education/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Ledger, LedgerTotal, type LedgerLine } from '@/components/ui/ledger';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Inline } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useListedRecord, usePages } from '@/hooks/use-read';
import { CreditSheet, type CreditChange } from './credit-sheet';

/** A person's balance and history. Whoever sees someone else's may change it. */
export function CreditAccount({ userId, isNamed }: { userId: string; isNamed?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = useMe().id === userId;
  const query = useListedRecord(getBalance, listBalances, userId);
  const entries = usePages(listCreditEntries, { userId });
  const [change, setChange] = useState<CreditChange>();

  const describe = ({ kind, reason, createdAt, createdByName }: CreditEntry): LedgerLine => ({
    title: reason,
    detail: `${format.instant(createdAt, { dateStyle: 'medium' })} · ${t(`education.entries.${kind}`, { name: createdByName })}`,
  });

  return (
    <Loaded query={query} isInset>
      {(account) => (
        <Screen
          title={isNamed ? account.name : undefined}
          isFullWidth={!isNamed}
          footer={
            !isOwn && (
              <Inline>
                {account.balance > 0 && (
                  <Button
                    grow
                    kind="secondary"
                    label={t('education.changes.spend.title')}
                    onPress={() => setChange('spend')}
                  />
                )}
                <Button grow label={t('education.changes.award.title')} onPress={() => setChange('award')} />
              </Inline>
            )
          }
        >
          <LedgerTotal
            label={t('education.balance')}
            total={account.balance}
            unit={t('education.credit_unit', { count: account.balance })}
          />
          <Ledger entries={entries} describe={describe} emptyMessage={t('education.no_entries')} />
          {change && <CreditSheet account={account} change={change} onClose={() => setChange(undefined)} />}
        </Screen>
      )}
    </Loaded>
  );
}
