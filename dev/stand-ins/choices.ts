import type { PurchaseOutcome } from '@/services/billing';
import { create } from 'zustand';

type Choices = { faceCount: number | null; purchase: PurchaseOutcome['status'] };

/** What the stand-ins answer. The dev menu and the tests set it. */
export const useStandInChoices = create<Choices>(() => ({ faceCount: 1, purchase: 'success' }));
