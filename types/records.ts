import type { components } from './api';

export type Schemas = components['schemas'];

export type SyncRecord = Schemas['PullResponse']['records'][number];
export type RecordType = SyncRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<SyncRecord, { type: Type }>;

/** A record's data together with its id: the shape that repositories and screens work with. */
export type Entity<Type extends RecordType> = RecordOf<Type>['data'] & { id: string };

export type Company = Entity<'company'>;
export type Member = Entity<'member'>;
export type Client = Entity<'client'>;
export type Project = Entity<'project'>;
export type Variant = Entity<'variant'>;
export type Series = Entity<'series'>;
export type Opening = Entity<'opening'>;
export type Media = Entity<'media'>;
export type SurveySignature = Entity<'survey_signature'>;
export type PieceCheck = Entity<'piece_check'>;
export type OpeningStage = Entity<'opening_stage'>;
export type BarPlan = Entity<'bar_plan'>;
export type Offcut = Entity<'offcut'>;

export type Profile = Series['profiles'][number];
export type PaneRule = Series['pane_rules'][number];
export type Section = Opening['sections'][number];
export type CutPiece = Opening['cut_pieces'][number];
export type Pane = Opening['panes'][number];
export type CalculationError = Opening['calculation_errors'][number];
export type PlanGroup = BarPlan['group'];
export type PlannedPart = BarPlan['parts'][number];
export type Bar = BarPlan['bars'][number];

export type Role = Member['role'];
export type OpeningType = Opening['type'];
export type Side = Opening['view_side'];
export type SectionKind = Section['kind'];
export type HingeType = NonNullable<Section['hinge_type']>;
export type ProfileRole = Profile['role'];
export type Scope = Profile['scope'];
export type Angle = Profile['angle_deg'];
export type AssemblySide = Profile['side'];
