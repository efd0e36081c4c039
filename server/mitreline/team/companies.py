from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.orm import Session

from mitreline.media.models import MediaDeletion
from mitreline.sync.records import CompanyRecord
from mitreline.sync.writer import RecordWriter
from mitreline.team.models import Company
from mitreline.team.schemas import CompanyData


def create_company(session: Session, name: str, created_by: UUID) -> RecordWriter:
    """Create a company and return its writer."""
    company_id = uuid4()
    data = CompanyData(name=name)
    session.add(Company(id=company_id, **data.model_dump()))
    writer = RecordWriter(session, company_id)
    record = CompanyRecord(
        type="company", id=company_id, updated_at=writer.timestamp, updated_by=created_by, data=data
    )
    writer.write_records([record])
    return writer


def delete_company(writer: RecordWriter) -> None:
    """Delete every row of the company by cascade, and schedule its media files for deletion."""
    writer.session.execute(delete(Company).where(Company.id == writer.company_id))
    writer.session.add(MediaDeletion(company_id=writer.company_id))
