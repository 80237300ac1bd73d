#!/usr/bin/env node
import('../apps/server/src/cli/main.ts');
