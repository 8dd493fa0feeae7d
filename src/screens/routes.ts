import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SubmissionRef } from '../store/api/submissionsApi';
import type { QueueFilter } from '../utils/domain/schemas/staff';

export type RootStackParams = {
  Welcome: undefined;
  ProfileSetup: undefined;
  Home: undefined;
  Help: undefined;
  History: undefined;
  ClaimReceipt: { draftId: string };
  ClaimBarcode: { draftId: string; itemId: string };
  ClaimDate: { draftId: string; itemId: string };
  ClaimSubmit: { draftId: string };
  NewShelfie: { draftId: string };
  SubmissionDetail: SubmissionRef;
  Wallet: undefined;
  BankDetails: undefined;
  Settings: undefined;
  ReviewQueue: { filter?: QueueFilter } | undefined;
  ReviewDetail: { id: string; filter?: QueueFilter };
  Decisions: undefined;
  Program: undefined;
  Shopper: { id: string };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;
