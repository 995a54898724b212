import { create } from 'zustand';

import type { ReportTarget } from '@/services/moderation';

/** Blocked anonymous content that the user is invited to report. Its screen is gone by then. */
export const useReportOffer = create<{ target: ReportTarget | null }>(() => ({ target: null }));
