import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Gap } from '@termite/domain';
import type { Category } from './services/categories';
import type { Price } from './services/prices';
import type { Wording } from './services/wordings';

export interface FindingRef {
  inspectionId: string;
  findingId: string;
}

/** Every screen and what it is opened with. Features navigate by these names, and the navigator fills them. */
export type Routes = {
  Tabs: undefined;
  InspectionForm: { inspectionId?: string };
  /** `pane` is a category's id or the name of a fixed section. */
  Workspace: { inspectionId: string; pane?: string };
  FindingEditor: FindingRef & { fix?: Gap };
  Camera: { findingId: string };
  Photo: FindingRef & { photoId: string };
  Marks: { findingId: string; photoId: string };
  PlacePin: FindingRef;
  Review: { inspectionId: string };
  PaymentForm: { inspectionId: string };
  ReceiptForm: { inspectionId: string; paymentId: string };
  ResendReport: { inspectionId: string; refused: string };
  Wordings: { fill?: { findingId: string; categoryId: string } };
  WordingForm: { wording?: Wording };
  Letterhead: undefined;
  Inspector: undefined;
  Tax: undefined;
  Prices: undefined;
  PriceForm: { price?: Price };
  Categories: undefined;
  CategoryForm: { category?: Category };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation finds its route types here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
