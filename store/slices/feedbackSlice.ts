import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Device } from '../../core/records/device';
import type { Meal } from '../../core/records/meal';

export interface Undo {
  /** What Undo would take back, in the cook's words. */
  label: string;
  before: Meal;
  cookBefore: Device['cook'];
  /** Undo is offered only while the plan is still exactly this. */
  after: Meal;
}

export interface Notice {
  text: string;
  offersUndo?: boolean;
}

/** `at` tells one baste from the next, which has the same words. */
interface Announcement {
  text: string;
  at: number;
}

interface Feedback {
  notice: Notice | null;
  undo: Undo | null;
  /** The steps that last fell due, for a screen reader. */
  announcement: Announcement | null;
  /** The plan whose alert was last tapped. A new object for each tap. */
  tapped: { planId: string } | null;
}

const initialState: Feedback = {
  notice: null,
  undo: null,
  announcement: null,
  tapped: null,
};

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    noticeChanged: (state, action: PayloadAction<Notice | null>) => ({
      ...state,
      notice: action.payload,
    }),
    undoOffered: (state, action: PayloadAction<Undo>) => ({
      ...state,
      undo: action.payload,
    }),
    stepsFellDue: (state, action: PayloadAction<Announcement>) => ({
      ...state,
      announcement: action.payload,
    }),
    alertTapped: (state, action: PayloadAction<string>) => ({
      ...state,
      tapped: { planId: action.payload },
    }),
  },
});

export const { noticeChanged, undoOffered, stepsFellDue, alertTapped } =
  feedbackSlice.actions;
