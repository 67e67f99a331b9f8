import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';
import { MIGRATIONS } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';

import { type AttachmentService, createAttachmentService } from './attachmentService';
import { type BackupService, createBackupService } from './backup/backupService';
import { type CaptureService, createCaptureService } from './captureService';
import { createDiskService, type DiskService } from './diskService';
import { createFormService, type FormService } from './formService';
import { createLinkService, type LinkService } from './linkService';
import { createPlanRouteService, type PlanRouteService } from './planRouteService';
import { createPlanService, type PlanService } from './planService';
import { createPlotService, type PlotService } from './plotService';
import { createPositionService, type PositionService } from './positionService';
import { createVisitService, type VisitService } from './visitService';

export interface Services {
  attachmentService: AttachmentService;
  backupService: BackupService;
  captureService: CaptureService;
  diskService: DiskService;
  formService: FormService;
  linkService: LinkService;
  planRouteService: PlanRouteService;
  planService: PlanService;
  plotService: PlotService;
  positionService: PositionService;
  visitService: VisitService;
}

/** Opens and migrates the database, and creates the services over it. */
export async function createServices(dependencies: ServiceDependencies): Promise<Services> {
  const database = await openDatabase(await dependencies.openSqlConnection(), MIGRATIONS);
  const context = { ...dependencies, database };

  return {
    attachmentService: createAttachmentService(context),
    backupService: createBackupService(context),
    captureService: createCaptureService(context),
    diskService: createDiskService(context),
    formService: createFormService(context),
    linkService: createLinkService(context),
    planRouteService: createPlanRouteService(context),
    planService: createPlanService(context),
    plotService: createPlotService(context),
    positionService: createPositionService(context),
    visitService: createVisitService(context),
  };
}
