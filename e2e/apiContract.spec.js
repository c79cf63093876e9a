const { expect, test } = require('@playwright/test');
const { defineApiContractTests } = require('../test/defineApiContractTests');
const { createNodeApiClient } = require('./support/riders');

defineApiContractTests({ test, expect, createClient: createNodeApiClient });
