-- Bills of Maya in the schema of 0.1.0: one in Flat 4B, and one in a space that was deleted when she left it.
INSERT INTO bills (id, owner_id, name, amount, currency, space_id, first_due_date, reminder_lead_days) VALUES
	('0b111111-0000-4000-8000-000000000001', '96a964d0-750b-433a-a1b3-0fcd2a42faf1', 'Rent', 90000, 'EUR', 'cce213a8-e567-4cfc-add0-61b535d256ca', '2027-02-01', 1),
	('0b111111-0000-4000-8000-000000000002', '96a964d0-750b-433a-a1b3-0fcd2a42faf1', 'Storage', 4000, 'EUR', '0b111111-0000-4000-8000-000000000003', '2027-02-01', 1);
