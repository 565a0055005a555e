import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Register, SessionDraft, Settings } from '../types/entities';

export interface RootState extends Register {
  drafts: SessionDraft[];
  settings: Settings;
}

export type SliceName = keyof RootState;

export interface SliceCodec<Slice> {
  /** Throws on a `slice` that decodeSlice would reject at the next launch. */
  encodeSlice(slice: Slice): string;
  /** Throws when `json` is not a valid encoded slice. */
  decodeSlice(json: string): Slice;
}

/** Builds an action from the committed state, or throws to reject the mutation. */
export type ActionFactory = (state: RootState) => UnknownAction;

/** Resolves once the action is in storage. On rejection, nothing has changed. */
export type CommitAction = (createAction: ActionFactory) => Promise<void>;

export type StoreThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  CommitAction,
  UnknownAction
>;

export type StoreDispatch = ThunkDispatch<
  RootState,
  CommitAction,
  UnknownAction
>;
