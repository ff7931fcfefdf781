import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '@shared/routes';
import { colors } from '@shared/theme';
import { useSession } from '@store/session';
import { useState, type ReactNode } from 'react';
import { InspectionFormScreen } from '../features/dashboard/InspectionFormScreen';
import { PlacePinScreen } from '../features/diagram/PlacePinScreen';
import { FindingEditorScreen } from '../features/findings/FindingEditorScreen';
import { ReviewScreen } from '../features/findings/ReviewScreen';
import { PaymentFormScreen } from '../features/payment/PaymentFormScreen';
import { ReceiptFormScreen } from '../features/payment/ReceiptFormScreen';
import { CameraScreen } from '../features/photos/CameraScreen';
import { MarksScreen } from '../features/photos/MarksScreen';
import { PhotoScreen } from '../features/photos/PhotoScreen';
import { CategoriesScreen } from '../features/settings/CategoriesScreen';
import { CategoryFormScreen } from '../features/settings/CategoryFormScreen';
import { InspectorScreen } from '../features/settings/InspectorScreen';
import { LetterheadScreen } from '../features/settings/LetterheadScreen';
import { PriceFormScreen } from '../features/settings/PriceFormScreen';
import { PricesScreen } from '../features/settings/PricesScreen';
import { TaxScreen } from '../features/settings/TaxScreen';
import { ResendReportScreen } from '../features/submit/ResendReportScreen';
import { WordingFormScreen } from '../features/wordings/WordingFormScreen';
import { WordingsScreen } from '../features/wordings/WordingsScreen';
import { WorkspaceScreen } from '../features/workspace/WorkspaceScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
};

// A stroke that starts near the left edge must not swipe the screen away.
const FOR_DRAWING = { gestureEnabled: false };

/** After a kill, the stack that leads to the finding that was being edited. */
function resumedState(): InitialState | undefined {
  const { resume } = useSession.getState();
  if (!resume) return undefined;
  const { inspectionId, findingId, categoryId } = resume;
  return {
    routes: [
      { name: 'Tabs' },
      { name: 'Workspace', params: { inspectionId, pane: categoryId } },
      { name: 'FindingEditor', params: { inspectionId, findingId } },
    ],
  };
}

export function Screens(): ReactNode {
  const [initialState] = useState(resumedState);
  return (
    <NavigationContainer theme={THEME} initialState={initialState} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="InspectionForm" component={InspectionFormScreen} />
        <Stack.Screen name="Workspace" component={WorkspaceScreen} options={FOR_DRAWING} />
        <Stack.Screen name="FindingEditor" component={FindingEditorScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} options={FOR_DRAWING} />
        <Stack.Screen name="Marks" component={MarksScreen} options={FOR_DRAWING} />
        <Stack.Screen name="PlacePin" component={PlacePinScreen} options={FOR_DRAWING} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
        <Stack.Screen name="ReceiptForm" component={ReceiptFormScreen} />
        <Stack.Screen name="ResendReport" component={ResendReportScreen} />
        <Stack.Screen name="Wordings" component={WordingsScreen} />
        <Stack.Screen name="WordingForm" component={WordingFormScreen} />
        <Stack.Screen name="Letterhead" component={LetterheadScreen} />
        <Stack.Screen name="Inspector" component={InspectorScreen} />
        <Stack.Screen name="Tax" component={TaxScreen} />
        <Stack.Screen name="Prices" component={PricesScreen} />
        <Stack.Screen name="PriceForm" component={PriceFormScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="CategoryForm" component={CategoryFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
