CREATE TABLE `attempts` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))) NOT NULL,
	`puzzleId` text NOT NULL,
	`context` text NOT NULL,
	`packageName` text,
	`startedAt` text NOT NULL,
	`endedAt` text,
	`result` text NOT NULL,
	`movesCorrect` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `attempts_puzzleId_unique` ON `attempts` (`puzzleId`);--> statement-breakpoint
CREATE INDEX `attempts_by_result` ON `attempts` (`result`,`endedAt`);--> statement-breakpoint
CREATE TABLE `lockedApps` (
	`packageName` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`locked` integer NOT NULL,
	`addedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `providerWait` (
	`id` integer PRIMARY KEY NOT NULL,
	`until` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `puzzles` (
	`id` text PRIMARY KEY NOT NULL,
	`rating` integer NOT NULL,
	`pgn` text NOT NULL,
	`initialPly` integer NOT NULL,
	`solution` text NOT NULL,
	`themes` text NOT NULL,
	`difficulty` text NOT NULL,
	`fetchedAt` text NOT NULL,
	`usedAt` text,
	`fen` text NOT NULL,
	`lastMove` text NOT NULL,
	`lastMoveSan` text NOT NULL,
	`fenBeforeLastMove` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `puzzles_unused` ON `puzzles` (`difficulty`) WHERE usedAt is null;--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`lockingEnabled` integer NOT NULL,
	`difficulty` text NOT NULL,
	`breakMinutes` integer NOT NULL,
	`onboardingDone` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `solveDays` (
	`utcDay` text PRIMARY KEY NOT NULL,
	`firstMs` integer NOT NULL,
	`lastMs` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tallies` (
	`name` text PRIMARY KEY NOT NULL,
	`total` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unclaimedSolves` (
	`packageName` text PRIMARY KEY NOT NULL,
	`puzzleId` text NOT NULL,
	`solvedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unlockGrants` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))) NOT NULL,
	`packageName` text NOT NULL,
	`kind` text NOT NULL,
	`startedAt` text NOT NULL,
	`expiresAt` text,
	`puzzleId` text NOT NULL,
	`revokedAt` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `unlockGrants_puzzleId_unique` ON `unlockGrants` (`puzzleId`);--> statement-breakpoint
CREATE UNIQUE INDEX `unlockGrants_unrevoked` ON `unlockGrants` (`packageName`) WHERE revokedAt is null;