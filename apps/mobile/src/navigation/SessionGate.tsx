import { screenStyles } from '@shared/components/Screen';
import { createQueryClient, followCommits } from '@shared/hooks/useRecords';
import { ServicesContext, useRuntime } from '@shared/hooks/useServices';
import { useSession } from '@store/session';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useBackgroundWork } from '../features/launch/useBackgroundWork';
import { SignInScreen } from '../features/signIn/SignInScreen';
import { Screens } from './Screens';

function InspectorsApp({ inspectorId }: { inspectorId: string }): ReactNode {
  const { device } = useRuntime();
  const ctx = useMemo(() => ({ ...device, inspectorId }), [device, inspectorId]);
  const [queryClient] = useState(createQueryClient);
  useEffect(() => followCommits(queryClient, device.db), [queryClient, device]);
  useBackgroundWork(ctx);
  return (
    <ServicesContext value={ctx}>
      <QueryClientProvider client={queryClient}>
        <Screens />
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** When a session ends, the screens wait behind Sign-in, so the inspector comes back to the same place. */
export function SessionGate(): ReactNode {
  const inspectorId = useSession((state) => state.inspector?.id);
  const renewing = useSession((state) => state.renewing);
  useEffect(() => void (renewing && Keyboard.dismiss()), [renewing]);
  return (
    <>
      {inspectorId && (
        <View style={[screenStyles.page, renewing && { display: 'none' }]}>
          <InspectorsApp key={inspectorId} inspectorId={inspectorId} />
        </View>
      )}
      {(!inspectorId || renewing) && <SignInScreen />}
    </>
  );
}
