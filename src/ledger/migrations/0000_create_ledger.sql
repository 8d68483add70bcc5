CREATE TABLE `attachments` (
	`homeId` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` integer,
	`changeSequence` integer NOT NULL,
	`changeSource` text NOT NULL,
	`purpose` text NOT NULL,
	`entryId` text,
	`kind` text NOT NULL,
	`sha256` text NOT NULL,
	`byteCount` integer NOT NULL,
	`originalName` text NOT NULL,
	`sortIndex` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`localPath` text NOT NULL,
	PRIMARY KEY(`homeId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `attachmentsByChangeSequence` ON `attachments` (`homeId`,`changeSequence`,`changeSource`);--> statement-breakpoint
CREATE INDEX `attachmentsByEntry` ON `attachments` (`homeId`,`entryId`,`deletedAt`);--> statement-breakpoint
CREATE INDEX `attachmentsByLocalPath` ON `attachments` (`localPath`);--> statement-breakpoint
CREATE TABLE `entries` (
	`homeId` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` integer,
	`changeSequence` integer NOT NULL,
	`changeSource` text NOT NULL,
	`amount` integer,
	`date` text,
	`datePrecision` text NOT NULL,
	`companyId` text,
	`rotAmount` integer NOT NULL,
	`otherReductionAmount` integer NOT NULL,
	`excludedAmount` integer NOT NULL,
	`roomId` text,
	`projectId` text,
	`partId` text,
	`isMaintenanceOnly` integer NOT NULL,
	`deductionClass` text NOT NULL,
	`replacementCost` integer,
	`conditionAtPurchase` integer,
	`conditionAtSale` integer,
	`isSuperseded` integer NOT NULL,
	`refundOfEntryId` text,
	`payments` text NOT NULL,
	`distinctEntryIds` text NOT NULL,
	`importBatchId` text,
	`importKey` text,
	`isPurged` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`status` text NOT NULL,
	`fingerprint` text NOT NULL,
	`description` text NOT NULL,
	`importedText` text NOT NULL,
	`searchText` text NOT NULL,
	`recognizedText` text NOT NULL,
	PRIMARY KEY(`homeId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `entriesByChangeSequence` ON `entries` (`homeId`,`changeSequence`,`changeSource`);--> statement-breakpoint
CREATE INDEX `entriesByDate` ON `entries` (`homeId`,`deletedAt`,`date`,"datePrecision" desc,`createdAt`,`id`,`amount`,`rotAmount`,`otherReductionAmount`,`roomId`,`projectId`,`companyId`,`partId`,`status`,`importBatchId`,`distinctEntryIds`,`excludedAmount`,`deductionClass`,`replacementCost`,`conditionAtPurchase`,`conditionAtSale`,`isSuperseded`,`refundOfEntryId`,`isMaintenanceOnly`,`payments`,`importKey`,`fingerprint`,`description`);--> statement-breakpoint
CREATE TABLE `entryVersions` (
	`homeId` text NOT NULL,
	`entryId` text NOT NULL,
	`changeId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`data` text NOT NULL,
	PRIMARY KEY(`homeId`, `entryId`, `changeId`)
);
--> statement-breakpoint
CREATE TABLE `deletedHomes` (
	`homeId` text PRIMARY KEY NOT NULL,
	`deletedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `homeStates` (
	`homeId` text PRIMARY KEY NOT NULL,
	`lastChangeSequence` integer DEFAULT 0 NOT NULL,
	`deviceOwnerId` text,
	`isPlaceholder` integer DEFAULT false NOT NULL,
	`isReadOnly` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `homes` (
	`homeId` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` integer,
	`changeSequence` integer NOT NULL,
	`changeSource` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`purchaseDate` text,
	`purchasePrice` integer,
	`purchaseCosts` integer,
	`wasNewAtPurchase` integer NOT NULL,
	`isUnqualifiedAssociation` integer NOT NULL,
	`propertyDesignation` text NOT NULL,
	`owners` text NOT NULL,
	`createdAt` integer NOT NULL,
	PRIMARY KEY(`homeId`, `id`)
);
--> statement-breakpoint
CREATE TABLE `saleScenarios` (
	`homeId` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` integer,
	`changeSequence` integer NOT NULL,
	`changeSource` text NOT NULL,
	`year` integer,
	`price` integer,
	`sellingCosts` integer,
	`capitalContribution` integer NOT NULL,
	`repairFundAtSale` integer NOT NULL,
	`repairFundAtPurchase` integer NOT NULL,
	`taxOverrides` text NOT NULL,
	PRIMARY KEY(`homeId`, `id`)
);
--> statement-breakpoint
CREATE TABLE `buildingParts` (
	`homeId` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` integer,
	`changeSequence` integer NOT NULL,
	`changeSource` text NOT NULL,
	`manualDoneYear` integer,
	`typicalLifeYears` integer NOT NULL,
	PRIMARY KEY(`homeId`, `id`)
);
--> statement-breakpoint
CREATE TABLE `companies` (
	`homeId` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` integer,
	`changeSequence` integer NOT NULL,
	`changeSource` text NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`orgNumber` text,
	`importBatchId` text,
	PRIMARY KEY(`homeId`, `id`)
);
--> statement-breakpoint
CREATE TABLE `importBatches` (
	`homeId` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` integer,
	`changeSequence` integer NOT NULL,
	`changeSource` text NOT NULL,
	`source` text NOT NULL,
	`fileName` text NOT NULL,
	`addedCount` integer NOT NULL,
	`skippedCount` integer NOT NULL,
	`flaggedCount` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`undoneAt` integer,
	PRIMARY KEY(`homeId`, `id`)
);
--> statement-breakpoint
CREATE TABLE `paintRecords` (
	`homeId` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` integer,
	`changeSequence` integer NOT NULL,
	`changeSource` text NOT NULL,
	`roomId` text NOT NULL,
	`entryId` text,
	`colourCode` text NOT NULL,
	`brand` text NOT NULL,
	`gloss` integer,
	`surface` text NOT NULL,
	PRIMARY KEY(`homeId`, `id`)
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`homeId` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` integer,
	`changeSequence` integer NOT NULL,
	`changeSource` text NOT NULL,
	`name` text NOT NULL,
	`budget` integer,
	`year` integer,
	`state` text NOT NULL,
	`importBatchId` text,
	PRIMARY KEY(`homeId`, `id`)
);
--> statement-breakpoint
CREATE TABLE `rooms` (
	`homeId` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` integer,
	`changeSequence` integer NOT NULL,
	`changeSource` text NOT NULL,
	`name` text NOT NULL,
	`importBatchId` text,
	PRIMARY KEY(`homeId`, `id`)
);
--> statement-breakpoint
CREATE TABLE `cloudChangeFiles` (
	`homeId` text NOT NULL,
	`fileName` text NOT NULL,
	`isOwn` integer NOT NULL,
	PRIMARY KEY(`homeId`, `fileName`)
);
--> statement-breakpoint
CREATE TABLE `cloudContainers` (
	`marker` text PRIMARY KEY NOT NULL,
	`connectedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `declinedMoves` (
	`homeId` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quarantinedRecords` (
	`homeId` text NOT NULL,
	`transport` text NOT NULL,
	`direction` text NOT NULL,
	`recordKey` text NOT NULL,
	`reason` text NOT NULL,
	`content` text NOT NULL,
	PRIMARY KEY(`homeId`, `transport`, `direction`, `recordKey`)
);
--> statement-breakpoint
CREATE TABLE `serverDeletions` (
	`homeId` text NOT NULL,
	`serverHomeId` text NOT NULL,
	`shareId` text NOT NULL,
	`role` text NOT NULL,
	PRIMARY KEY(`homeId`, `shareId`)
);
--> statement-breakpoint
CREATE TABLE `shareStates` (
	`homeId` text PRIMARY KEY NOT NULL,
	`share` text,
	`updatedAt` integer NOT NULL,
	`isPublished` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transportStates` (
	`homeId` text NOT NULL,
	`transport` text NOT NULL,
	`remoteId` text NOT NULL,
	`epoch` text,
	`cursor` text DEFAULT '' NOT NULL,
	`acknowledgedSequence` integer DEFAULT 0 NOT NULL,
	`resendThroughSequence` integer NOT NULL,
	`pausedSchemaVersion` integer,
	`isDeletedElsewhere` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`homeId`, `transport`)
);
--> statement-breakpoint
CREATE TABLE `uploadedFiles` (
	`homeId` text NOT NULL,
	`transport` text NOT NULL,
	`sha256` text NOT NULL,
	PRIMARY KEY(`homeId`, `transport`, `sha256`)
);
