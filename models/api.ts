import type {components} from '../services/api/schema.generated';

type Schemas = components['schemas'];

export type Component = Schemas['Component'];
export type ComponentPage = Schemas['ComponentPage'];
export type ComponentType = WeldInput['componentType'];
export type DayCount = Schemas['DayCount'];
export type ExportCount = Schemas['ExportCount'];
export type ExportFormat = Schemas['ExportFormat'];
export type ExportInput = Schemas['ExportInput'];
export type ExportJob = Schemas['ExportJob'];
export type LiveEvent = Schemas['LiveEvent'];
export type Member = Schemas['Member'];
export type Photo = Schemas['Photo'];
export type Pins = Schemas['Pins'];
export type ProfileInput = Schemas['ProfileInput'];
export type Project = Schemas['Project'];
export type ProjectCreate = Schemas['ProjectCreate'];
export type ProjectInput = Schemas['ProjectInput'];
export type ProjectSummary = Schemas['ProjectSummary'];
export type ResultFilter = Schemas['ResultFilter'];
export type Role = Project['role'];
export type ServerErrorCode = Schemas['ErrorCode'];
export type SignInResult = Schemas['SignInResult'];
export type Statistics = Schemas['Statistics'];
export type StatisticsGroup = Schemas['StatisticsGroup'];
export type TokenPair = Schemas['TokenPair'];
export type User = Schemas['User'];
export type Weld = Schemas['Weld'];
export type WeldDetail = Schemas['WeldDetail'];
export type WeldHistoryEntry = Schemas['WeldHistoryEntry'];
export type WeldInput = Schemas['WeldInput'];

export type Page<Item> = {items: Item[]; nextCursor: string | null};
